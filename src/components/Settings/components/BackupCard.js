import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Card, {Divider} from 'common/Card/Card';
import ListRow from 'common/ListRow/ListRow';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import {exportBackup, startRestore} from 'store/actions';
import {selectExportProgress} from 'store/selectors';

const BackupCard = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const progress = useSelector(selectExportProgress);
  return (
    <Card>
      <ListRow
        testID="backup"
        icon="tray-arrow-down"
        title={t('backup.save')}
        detail={t('backup.saveDetail')}
        onPress={() => dispatch(exportBackup())}
      />
      {progress === null ? (
        <Divider />
      ) : (
        <ProgressBar progress={progress} label={t('backup.save')} />
      )}
      <ListRow
        testID="restore"
        icon="tray-arrow-up"
        title={t('restore.title')}
        detail={t('restore.detail')}
        onPress={() => dispatch(startRestore())}
      />
    </Card>
  );
};

export default BackupCard;
