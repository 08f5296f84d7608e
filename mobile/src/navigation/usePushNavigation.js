import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { usePush } from '../hooks/usePush';

function navigateToTarget(navigationRef, { type, date, defectId }) {
  if (type === 'shiftChanged') {
    navigationRef.navigate('Tabs', { screen: 'Schedule', params: { date } }, { pop: true });
    return;
  }
  const currentRoute = navigationRef.getCurrentRoute();
  const isAlreadyOpen = currentRoute.name === 'DefectDetail' && currentRoute.params.defectId === defectId;
  if (!isAlreadyOpen) {
    // navigate() would reuse the screen of another defect, including its unsent comment.
    navigationRef.dispatch(StackActions.push('DefectDetail', { defectId }));
  }
}

/** Opens the item of a tapped push that is addressed to this member. Returns props for NavigationContainer. */
export function usePushNavigation({ userId, companyId }) {
  const { pushRouter } = usePush();
  const { target } = useStore(pushRouter.store);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && target?.userId === userId && target.companyId === companyId) {
      pushRouter.clearTarget();
      navigateToTarget(navigationRef, target);
    }
  }, [companyId, isReady, navigationRef, pushRouter, target, userId]);

  return { ref: navigationRef, onReady: () => setIsReady(true) };
}
