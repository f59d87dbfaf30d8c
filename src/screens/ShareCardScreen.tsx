import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { ShareCardComposer } from '../components/share/ShareCardComposer';
import { getNightAccess } from '../domain/access';
import { useAccessContext } from '../hooks/useAccessContext';
import { useCycle } from '../hooks/useCycles';
import { useRouteParams } from '../hooks/useRouteParams';

export function ShareCardScreen(): ReactElement | null {
  const navigation = useNavigation();
  const { night, year } = useRouteParams<'ShareCard'>();
  const cycle = useCycle(year);
  const { needsPurchase } = getNightAccess(cycle, night, useAccessContext());

  useEffect(() => {
    if (needsPurchase) {
      navigation.dispatch(StackActions.replace('Purchase', { feature: 'shareCard' }));
    }
  }, [navigation, needsPurchase]);

  // A link can change the night of the open screen, and the new image has to load first.
  return needsPurchase ? null : <ShareCardComposer key={night} cycle={cycle} night={night} />;
}
