/// <reference types="vite/client" />
import icon from '../../assets/icon.svg';
import { showDesk } from './desk';

const NARROWEST_DESK = 820;

document.querySelector('link[rel=icon]')?.setAttribute('href', icon);

// The desk's frame loads this page again, narrow, so the app sees a phone's window.
if (window.innerWidth >= NARROWEST_DESK) showDesk();
else import('./runPhone').then(({ runPhone }) => runPhone());
