import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {MODE_LABELS} from '../../domain/format';
import {hasEnabledEntry} from '../../domain/home';
import {useTheme} from '../../hooks/useTheme';
import {selectHome} from '../../redux/selectors';
import {setMode} from '../../redux/thunks/modes';
import {SegmentedControl} from '../common/SegmentedControl';
import {AutomationLinks} from './AutomationLinks';
import {OutputControls} from './OutputControls';
import {SyncStatus} from './SyncStatus';

/** The controls that Light detail and Zone detail share. */
export const TargetControls = ({targetId, summary}) => {
  const {tw} = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canRunSchedules = useSelector(state =>
    hasEnabledEntry(selectHome(state), targetId),
  );

  const changeMode = mode => {
    if (mode === 'schedule' && !canRunSchedules) {
      navigation.navigate('schedules', {targetId});
    } else {
      dispatch(setMode(targetId, mode));
    }
  };

  return (
    <>
      <OutputControls targetId={targetId} summary={summary} />
      <SegmentedControl
        label="Mode"
        labels={MODE_LABELS}
        value={summary.mode}
        isDisabled={!summary.isReachable}
        onChange={changeMode}
      />
      <AutomationLinks targetId={targetId} />
      <SyncStatus targetId={targetId} style={tw`px-1`} />
    </>
  );
};
