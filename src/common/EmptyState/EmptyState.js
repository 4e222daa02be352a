import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import {createThemedStyles} from 'theme/ThemeContext';

const EmptyState = ({icon, picture, title, message, testID, children}) => {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.container}>
      {picture ?? (
        <View style={styles.badge}>
          <Icon name={icon} size={40} />
        </View>
      )}
      <AppText role="heading" aria-level={2} variant="heading" isCentered>
        {title}
      </AppText>
      <AppText tone="mutedInk" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flexGrow: 1,
    padding: 16,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  badge: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
  message: {maxWidth: 340},
}));

export default EmptyState;
