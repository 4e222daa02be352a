import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import ColorDot from 'common/ColorDot/ColorDot';
import layout from 'common/layout';
import {useSheet} from './SheetContext';
import useStyles from './styles';

/** Set `hasOwnScroll` when `children` contain a list. `footer` stays in view. */
const SheetContent = ({
  title,
  dotColor,
  hasOwnScroll,
  footer,
  testID,
  scrollRef,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {closeSheet, titleId} = useSheet();
  return (
    <View testID={testID} style={styles.content}>
      <View style={styles.header}>
        {dotColor && <ColorDot color={dotColor} />}
        <AppText
          id={titleId}
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={2}
          style={layout.fill}>
          {title}
        </AppText>
        <IconButton
          testID="sheet-close"
          icon="close"
          label={t('common.close')}
          onPress={closeSheet}
        />
      </View>
      {hasOwnScroll ? (
        <View style={[styles.content, styles.body]}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          style={styles.scroll}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

export default SheetContent;
