import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import useStyles from './styles';

export const SectionLabel = ({children}) => {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      tone="mutedInk"
      style={styles.sectionLabel}>
      {children}
    </AppText>
  );
};

export const Divider = () => <View style={useStyles().divider} />;

const Card = ({isPadded, style, ...viewProps}) => {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
};

export default Card;
