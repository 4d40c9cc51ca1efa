import { Screen } from '../../components/ui';

// UNBUILT
export const DialerScreen = () => <Screen title="DialerScreen">{null}</Screen>;
