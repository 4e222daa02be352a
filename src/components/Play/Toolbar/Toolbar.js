import {memo} from 'react';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import Logo from 'common/Logo/Logo';
import PressArea from 'common/PressArea/PressArea';
import {convertInsetsToPadding} from 'common/Screen/Screen';
import {TOUCH_TARGET} from 'theme/metrics';
import useStyles, {BAR_PADDING} from './styles';
import useToolbarActions from './useToolbarActions';

const TITLED_BUTTON_MIN_WIDTH = 104;
const TITLED_BUTTON_MAX_WIDTH = 148;

const ActionButton = ({action, hasIcon, hasTitle, isPrimary, style}) => {
  const styles = useStyles();
  const {icon, title, label = title, ...pressProps} = action;
  const tone = isPrimary ? 'onAccent' : 'onBar';
  return (
    <PressArea
      {...pressProps}
      label={label}
      style={[styles.action, isPrimary && styles.primary, style]}>
      {hasIcon && <Icon name={icon} tone={tone} size={isPrimary ? 28 : 24} />}
      {hasTitle && (
        <AppText
          variant={isPrimary ? 'strong' : 'body'}
          tone={tone}
          isCentered
          allowFontScaling={false}
          style={hasIcon ? styles.caption : styles.title}>
          {title}
        </AppText>
      )}
    </PressArea>
  );
};

/** `variant` is 'bar', 'rail' or 'labelledRail'. */
const Toolbar = ({variant, frame, insets}) => {
  const styles = useStyles();
  const {tools, primary} = useToolbarActions();
  const isLabelled = variant === 'labelledRail';
  const spareWidth = frame.width - tools.length * TOUCH_TARGET - BAR_PADDING;
  const isTitled = variant === 'bar' && spareWidth >= TITLED_BUTTON_MIN_WIDTH;
  return (
    <View style={[styles.toolbar, frame, convertInsetsToPadding(insets)]}>
      <View style={styles[variant]}>
        {isLabelled && (
          <View style={styles.logo}>
            <Logo size={36} />
          </View>
        )}
        {tools.map(tool => (
          <ActionButton
            key={tool.testID}
            action={tool}
            hasIcon
            hasTitle={isLabelled}
            style={styles[`${variant}Tool`]}
          />
        ))}
        <ActionButton
          action={primary}
          isPrimary
          hasIcon={!isTitled}
          hasTitle={isTitled || isLabelled}
          style={[
            styles[`${variant}Primary`],
            isTitled && {width: Math.min(spareWidth, TITLED_BUTTON_MAX_WIDTH)},
          ]}
        />
      </View>
    </View>
  );
};

export default memo(Toolbar);
