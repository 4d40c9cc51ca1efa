import { Screen } from '../../components/ui';

// UNBUILT
export const LicencesScreen = () => (
  <Screen title="LicencesScreen">{null}</Screen>
);
