import { AddEmailScreen } from './AddEmailScreen';
import { CloudBackupsScreen } from './CloudBackupsScreen';
import { PaywallScreen } from './PaywallScreen';
import { SignInScreen } from './SignInScreen';

declare module '../../../navigation/routes' {
  interface Routes {
    /** Opens the Paywall for someone who does not subscribe, unless `browsing`. */
    CloudBackups: { browsing: true } | undefined;
    SignIn: undefined;
    AddEmail: undefined;
    Paywall: undefined;
  }
}

export const cloudScreens = {
  CloudBackups: CloudBackupsScreen,
  SignIn: SignInScreen,
  AddEmail: AddEmailScreen,
  Paywall: PaywallScreen,
};
