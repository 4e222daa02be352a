import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Question from 'common/Sheet/Question';
import Sheet from 'common/Sheet/Sheet';
import Screen, {ScreenScroll} from './Screen';

/** A scrolling screen that asks before Back discards what was typed. */
const FormScreen = ({isEdited, onBack, children, ...screenProps}) => {
  const {t} = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Screen
      {...screenProps}
      onBack={isEdited ? () => setIsAsking(true) : onBack}>
      <ScreenScroll>{children}</ScreenScroll>
      <Sheet onClose={() => setIsAsking(false)}>
        {isAsking && (
          <Question
            title={t('edit.discardTitle')}
            cancelTitle={t('edit.keepEditing')}
            confirmTitle={t('edit.discard')}
            onConfirm={onBack}
          />
        )}
      </Sheet>
    </Screen>
  );
};

export default FormScreen;
