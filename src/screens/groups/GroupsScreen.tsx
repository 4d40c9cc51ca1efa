import { Screen } from '../../components/ui';

// UNBUILT
export const GroupsScreen = () => <Screen title="GroupsScreen">{null}</Screen>;
