import { AddEmailScreen } from './AddEmailScreen';
import { CloudBackupsScreen } from './CloudBackupsScreen';
import { FirstUploadScreen } from './FirstUploadScreen';
import { PaywallScreen } from './PaywallScreen';
import { SignInScreen } from './SignInScreen';

declare module '../../../navigation/routes' {
  interface Routes {
    /** Opens the Paywall for someone who does not subscribe, unless `browsing`. */
    CloudBackups: { browsing: true } | undefined;
    SignIn: undefined;
    AddEmail: undefined;
    /** Goes on to FirstUpload if `browsing`, and otherwise back to the restore. */
    Paywall: { browsing: true } | undefined;
    FirstUpload: undefined;
  }
}

export const cloudScreens = {
  CloudBackups: CloudBackupsScreen,
  SignIn: SignInScreen,
  AddEmail: AddEmailScreen,
  Paywall: PaywallScreen,
  FirstUpload: FirstUploadScreen,
};
