import {useTranslation} from 'react-i18next';
import Segmented from 'common/Choice/Segmented';

const HistoryTabs = ({tabs, value, onChange}) => {
  const {t} = useTranslation();
  const choices = tabs.map(id => ({
    id,
    title: t(`history.tabs.${id}`),
    testID: `tab-${id}`,
  }));
  return (
    <Segmented
      isTabList
      label={t('history.title')}
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
};

export default HistoryTabs;
