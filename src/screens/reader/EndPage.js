import { useTranslation } from 'react-i18next';
import { Lotus } from '../../components/art/Lotus.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { TextButton } from '../../components/TextButton.js';
import { useGoHome } from '../../context/useGoHome.js';

/** The page after 18.78, or after the last verse of a mood playlist. */
export function EndPage({ mood, onRestart }) {
  const { t } = useTranslation();
  const goHome = useGoHome();
  return (
    <EmptyState
      emblem={<Lotus width={52} />}
      title={t(mood ? 'mood.closingTitle' : 'reader.endTitle')}
      message={t(mood ? 'mood.closingMessage' : 'reader.endMessage')}
    >
      <Button label={t('reader.backToHome')} onPress={goHome} />
      {!mood && <TextButton label={t('reader.startAgain')} onPress={onRestart} />}
    </EmptyState>
  );
}
