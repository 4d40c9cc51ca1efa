import { saveUsedPhone } from './usedPhone';

saveUsedPhone().then(saved => console.log(JSON.stringify(saved, null, 2)));
