import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import TapGuard from 'common/Button/TapGuard';
import layout from 'common/layout';
import {CONTENT_MAX_WIDTH, SCREEN_PADDING} from 'theme/metrics';
import ScreenGround from './ScreenGround';
import ScreenHeader from './ScreenHeader';
import useStyles from './styles';

export const convertInsetsToPadding = ({top, right, bottom, left}) => ({
  paddingTop: top,
  paddingRight: right,
  paddingBottom: bottom,
  paddingLeft: left,
});

export const useContentWidth = () => {
  const {left, right} = useSafeAreaInsets();
  return (
    Math.min(CONTENT_MAX_WIDTH, useSafeAreaFrame().width - left - right) -
    2 * SCREEN_PADDING
  );
};

export const ScreenScroll = props => {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const Screen = ({title, onBack, actions, footer, children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Footer = onBack ? TapGuard : View;
  return (
    <ScreenGround role="main" style={convertInsetsToPadding(insets)}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <ScreenHeader title={title} onBack={onBack}>
          {actions}
        </ScreenHeader>
        <View style={layout.fill}>{children}</View>
        {footer && <Footer style={styles.footer}>{footer}</Footer>}
      </KeyboardAvoidingView>
    </ScreenGround>
  );
};

export default Screen;
