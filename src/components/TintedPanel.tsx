import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, useTheme } from '../theme';
import { useNameTint } from './Avatar';
import { panelLook } from './ui';

/** A card with a wash of its name's colour in the leading corner. */
export function TintedPanel({
  name,
  style,
  ...props
}: ViewProps & { name: string }) {
  const { colors, rtl } = useTheme();
  const { ground } = useNameTint(name);
  const backgroundImage = `linear-gradient(${rtl ? 200 : 160}deg, ${ground}99, ${colors.surface} 55%)`;
  return (
    <View {...props} style={[useStyles().panel, { backgroundImage }, style]} />
  );
}

const useStyles = makeStyles(theme => ({
  panel: { ...panelLook(theme), borderRadius: radius.xl },
}));
