import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { useServices } from '../../../hooks/useServices.js';
import { sessionEnded } from '../../../store/sessionSlice.js';
import { AuthCard } from '../components/AuthCard.js';

export function UnreadableSessionScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const dispatch = useDispatch();
  return (
    <AuthCard title={t('auth.unreadable.title')} message={t('auth.unreadable.message')}>
      <Button label={t('app.tryAgain')} onPress={session.restore} />
      <Button
        label={t('auth.unreadable.signIn')}
        variant="text"
        onPress={() => dispatch(sessionEnded(null))}
      />
    </AuthCard>
  );
}
