import type { Artwork } from '@printshop/contract';
import { StackActions, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useNavigate } from '../../data/navigation';

type Leave = (version: Artwork) => void;

/** Returns the way out, which hands a version to the Builder. While `isGuarded`, going back calls `onBack` instead. */
export function useLeaveEditor(isGuarded: boolean, onBack: (leave: Leave) => void): Leave {
  const navigation = useNavigate();
  const isLeaving = useRef(false);
  const leave: Leave = ({ id: artworkId }) => {
    isLeaving.current = true;
    if (navigation.getState().routes.at(-2)?.name === 'Builder')
      navigation.dispatch(StackActions.popTo('Builder', { artworkId }, { merge: true }));
    else navigation.goBack();
  };
  usePreventRemove(isGuarded, ({ data }) =>
    isLeaving.current ? navigation.dispatch(data.action) : onBack(leave),
  );
  return leave;
}
