import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Question from 'common/Sheet/Question';
import {useSheet} from 'common/Sheet/SheetContext';
import {deleteGame} from 'store/actions';
import {formatSummaryDetail, formatSummaryTitle} from '../summaryText';

const DeleteQuestion = ({summary}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {closeSheet} = useSheet();
  const handleConfirm = () => {
    dispatch(deleteGame(summary.id));
    closeSheet();
  };
  return (
    <Question
      title={t('home.deleteTitle')}
      message={t('home.deleteMessage', {
        title: formatSummaryTitle(t, summary),
        detail: formatSummaryDetail(t, summary),
      })}
      confirmTitle={t('common.delete')}
      onConfirm={handleConfirm}
    />
  );
};

export default DeleteQuestion;
