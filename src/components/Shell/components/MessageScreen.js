import {useTranslation} from 'react-i18next';
import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import Screen, {ScreenScroll} from 'common/Screen/Screen';

/** `textKey` names a group of strings with a title, a message and an action. */
const MessageScreen = ({icon, textKey, testID, onAction}) => {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('appName')}
      footer={
        <Button
          testID={`${testID}-action`}
          title={t(`${textKey}.action`)}
          onPress={onAction}
        />
      }>
      <ScreenScroll>
        <EmptyState
          testID={testID}
          icon={icon}
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
        />
      </ScreenScroll>
    </Screen>
  );
};

export default MessageScreen;
