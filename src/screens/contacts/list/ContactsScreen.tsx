import { Screen } from '../../../components/ui';

// UNBUILT
export const ContactsScreen = () => (
  <Screen title="ContactsScreen">{null}</Screen>
);
