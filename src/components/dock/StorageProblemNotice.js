import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel } from '../../context/appModel.js';
import { Notice } from '../Notice.js';

/** Shows one storage problem at a time, until it is dismissed or the write succeeds. */
export function StorageProblemNotice() {
  const { t } = useTranslation();
  const { persistence } = useAppModel();
  const [problem] = Object.entries(useStore(persistence.problems, (state) => state.kindByName));
  if (!problem) return null;

  const [name, kind] = problem;
  return (
    <Notice
      isError
      icon="alert-circle-outline"
      message={t(`storage.${kind}`, { subject: t(`storage.names.${name}`) })}
      action={kind === 'writeFailed' && { label: t('common.retry'), onPress: persistence.retryFailedWrites }}
      onDismiss={() => persistence.dismissProblem(name)}
    />
  );
}
