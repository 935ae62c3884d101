import {useDispatch, useSelector} from 'react-redux';
import {selectIsIdentifying} from '../../redux/selectors';
import {identifyLight} from '../../redux/thunks/identify';
import {AppButton} from '../common/AppButton';

export const IdentifyButton = ({light, isDisabled = false}) => {
  const dispatch = useDispatch();
  const isIdentifying = useSelector(state =>
    selectIsIdentifying(state, light.deviceId),
  );
  const label = isIdentifying ? 'Blinking…' : 'Identify';
  return (
    <AppButton
      variant="text"
      label={label}
      accessibleName={`${label} ${light.name}`}
      isDisabled={isDisabled || isIdentifying}
      onPress={() => dispatch(identifyLight(light))}
    />
  );
};
