import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import Question from 'common/Sheet/Question';
import SheetContent from 'common/Sheet/SheetContent';
import {closeRestore, confirmRestore} from 'store/actions';

const RestoreCounts = ({counts}) => {
  const {t} = useTranslation();
  return (
    <View testID="restore-counts">
      {Object.entries(counts)
        .filter(([key, count]) => count > 0 || key === 'addedCount')
        .map(([key, count]) => (
          <AppText key={key} variant="strong">
            {t(`restore.${key}`, {count})}
          </AppText>
        ))}
    </View>
  );
};

const RestoreSheet = ({restore: {phase, progress, counts, error, params}}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const title = t(`restore.phases.${phase}`);
  const testID = `restore-${phase}`;

  if (phase === 'confirming') {
    return (
      <Question
        testID={testID}
        title={title}
        confirmTitle={t('restore.confirm')}
        onConfirm={() => dispatch(confirmRestore())}>
        <RestoreCounts counts={counts} />
        <AppText tone="mutedInk">{t('restore.preferencesNote')}</AppText>
      </Question>
    );
  }
  if (phase === 'reading' || phase === 'writing') {
    return (
      <SheetContent testID={testID} title={title}>
        <ProgressBar progress={progress} label={title} />
      </SheetContent>
    );
  }
  return (
    <SheetContent
      testID={testID}
      title={title}
      footer={
        <Button
          title={t('common.close')}
          onPress={() => dispatch(closeRestore())}
        />
      }>
      {phase === 'done' ? (
        <RestoreCounts counts={counts} />
      ) : (
        <AppText role="alert">{`${t(`restore.errors.${error}`, params)} ${t('restore.nothingChanged')}`}</AppText>
      )}
    </SheetContent>
  );
};

export default RestoreSheet;
