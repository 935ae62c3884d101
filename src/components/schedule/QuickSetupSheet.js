import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {formatCount} from '../../domain/format';
import {validateQuickSetup} from '../../domain/schedules';
import {useTargetName} from '../../hooks/useTarget';
import {useTheme} from '../../hooks/useTheme';
import {applyQuickSetup} from '../../redux/thunks/schedules';
import {AppButton} from '../common/AppButton';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {ConfirmationDialog} from '../common/ConfirmationDialog';
import {IconButton} from '../common/IconButton';
import {SectionTitle} from '../common/SectionTitle';
import {BrightnessField} from './BrightnessField';
import {TimeRangeFields} from './TimeRangeFields';

const DEFAULT_VALUES = {
  weekday: {startMinute: 7 * 60, endMinute: 8 * 60},
  weekend: {startMinute: 9 * 60, endMinute: 11 * 60},
  brightness: 70,
};
const GROUPS = [
  {field: 'weekday', name: 'Weekday', title: 'Weekdays · Mon–Fri'},
  {field: 'weekend', name: 'Weekend', title: 'Weekends · Sat–Sun'},
];

const renderBackdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessibilityLabel="Close Quick setup"
  />
);

// The library's handle and background present themselves to screen readers as
// adjustable controls, and have no actions.
const renderHandle = props => (
  <BottomSheetHandle
    {...props}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
  />
);

const renderBackground = ({style}) => <View style={style} />;

/** It opens when mounted. `entryCount` is the number of entries it replaces. */
export const QuickSetupSheet = ({targetId, entryCount, onClose}) => {
  const {tw} = useTheme();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const name = useTargetName(targetId);
  const [values, setValues] = useState(DEFAULT_VALUES);
  const [isAsking, setIsAsking] = useState(false);
  const error = validateQuickSetup(values);

  // Back closes the sheet, not the screen under it.
  usePreventRemove(true, onClose);

  const confirmSetup = () => {
    setIsAsking(false);
    if (!dispatch(applyQuickSetup(targetId, values))) {
      onClose();
    }
  };

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      enableContentPanningGesture={false}
      topInset={insets.top}
      backdropComponent={renderBackdrop}
      handleComponent={renderHandle}
      backgroundComponent={renderBackground}
      backgroundStyle={tw`rounded-t-3xl border-t border-outlineVariant bg-background`}
      handleIndicatorStyle={tw`bg-outline`}
      onClose={onClose}>
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[tw`gap-3 px-4`, {paddingBottom: insets.bottom + 16}]}>
          <View style={tw`-mb-2 flex-row items-center justify-between pl-1`}>
            <AppText role="heading" variant="heading">
              Quick setup
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {GROUPS.map(group => (
            <View key={group.field} style={tw`gap-3`}>
              <SectionTitle title={group.title} />
              <TimeRangeFields
                group={group.name}
                {...values[group.field]}
                error={error?.field === group.field ? error.message : null}
                onChange={times => setValues({...values, [group.field]: times})}
              />
            </View>
          ))}
          <Card>
            <BrightnessField
              value={values.brightness}
              onChange={brightness => setValues({...values, brightness})}
            />
          </Card>
          <AppButton
            label="Apply"
            isDisabled={error !== null}
            onPress={() => setIsAsking(true)}
          />
        </View>
      </BottomSheetScrollView>
      <ConfirmationDialog
        isVisible={isAsking}
        title={
          entryCount > 0
            ? `Replace ${formatCount(entryCount, 'schedule')}?`
            : 'Create 2 schedules?'
        }
        message={`${name} will have one schedule for weekdays and one for weekends${entryCount > 0 ? ', and no others' : ''}.`}
        confirmLabel={entryCount > 0 ? 'Replace' : 'Create'}
        isDestructive={entryCount > 0}
        onConfirm={confirmSetup}
        onCancel={() => setIsAsking(false)}
      />
    </BottomSheet>
  );
};
