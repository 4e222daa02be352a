import {useTranslation} from 'react-i18next';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import TapGuard from 'common/Button/TapGuard';
import layout from 'common/layout';
import SheetContent from './SheetContent';
import {useSheet} from './SheetContext';

const Question = ({
  message,
  confirmTitle,
  cancelTitle,
  onConfirm,
  children,
  ...contentProps
}) => {
  const {t} = useTranslation();
  const {closeSheet} = useSheet();
  const footer = (
    <TapGuard style={layout.wrappingRow}>
      <Button
        testID="cancel"
        variant="secondary"
        title={cancelTitle ?? t('common.cancel')}
        onPress={closeSheet}
        style={[layout.grow, layout.shrink]}
      />
      <Button
        testID="confirm"
        title={confirmTitle}
        onPress={onConfirm}
        style={[layout.grow, layout.shrink]}
      />
    </TapGuard>
  );
  return (
    <SheetContent {...contentProps} footer={footer}>
      {message && <AppText>{message}</AppText>}
      {children}
    </SheetContent>
  );
};

export default Question;
