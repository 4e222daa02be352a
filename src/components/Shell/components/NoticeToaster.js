import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import Toaster, {showToast} from 'common/Toaster/Toaster';

const NoticeToaster = ({notice}) => {
  const {t} = useTranslation();
  const showNotice = useEffectEvent(() =>
    showToast(t(notice.translationKey, notice.params)),
  );
  useEffect(() => showNotice(), [notice]);
  return <Toaster />;
};

export default NoticeToaster;
