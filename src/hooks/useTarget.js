import {shallowEqual, useSelector} from 'react-redux';
import {selectTarget, selectTargetSummary} from '../redux/selectors';

export const useTargetName = targetId =>
  useSelector(state => selectTarget(state, targetId)?.name);

export const useTargetSummary = targetId =>
  useSelector(state => selectTargetSummary(state, targetId), shallowEqual);
