import {useCallback, useState} from 'react';
import {RefreshControl} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {StateMessage} from '../components/common/StateMessage';
import {Lamp} from '../components/control/Lamp';
import {HomeSummary} from '../components/home/HomeSummary';
import {QuickActions} from '../components/home/QuickActions';
import {TargetCard} from '../components/home/TargetCard';
import {useTheme} from '../hooks/useTheme';
import {
  selectHasLights,
  selectUngroupedLightIds,
  selectZoneIds,
} from '../redux/selectors';
import {refreshLights} from '../redux/thunks/reports';

const DETAIL_ROUTES = {light: 'lightDetail', zone: 'zoneDetail'};
const INITIAL_ROW_COUNT = 9;

const buildRows = (zoneIds, lightIds) =>
  [
    {title: 'Zones', targetType: 'zone', ids: zoneIds},
    {
      title: zoneIds.length > 0 ? 'Other lights' : 'Your lights',
      targetType: 'light',
      ids: lightIds,
    },
  ]
    .filter(({ids}) => ids.length > 0)
    .flatMap(({title, targetType, ids}) => [
      {key: targetType, title},
      ...ids.map(id => ({key: id, targetType})),
    ]);

export const Home = ({navigation}) => {
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const hasLights = useSelector(selectHasLights);
  const zoneIds = useSelector(selectZoneIds, shallowEqual);
  const lightIds = useSelector(selectUngroupedLightIds, shallowEqual);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The first title carries a button, which a list cell's bounds would cut.
  const [firstTitleRow, ...rows] = buildRows(zoneIds, lightIds);

  const openScan = () => navigation.navigate('scan');

  const openTarget = useCallback(
    (targetType, targetId) =>
      navigation.navigate(DETAIL_ROUTES[targetType], {targetId}),
    [navigation],
  );

  const refreshStatus = async () => {
    setIsRefreshing(true);
    await dispatch(refreshLights());
    setIsRefreshing(false);
  };

  const renderRow = ({item}) =>
    item.title ? (
      <SectionTitle title={item.title} />
    ) : (
      <TargetCard
        targetType={item.targetType}
        targetId={item.key}
        onOpen={openTarget}
      />
    );

  const list = {
    data: rows,
    renderItem: renderRow,
    initialNumToRender: INITIAL_ROW_COUNT,
    windowSize: 7,
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshStatus}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.surface}
      />
    ),
  };

  return (
    <Screen
      isRoot
      title="Lights"
      subtitle={hasLights && <HomeSummary />}
      list={rows.length > 0 && list}
      actions={
        <>
          <IconButton
            icon="cog-outline"
            label="Settings"
            color="onHeader"
            onPress={() => navigation.navigate('settings')}
          />
          <IconButton
            icon="plus"
            label="Add a light"
            color="onHeader"
            onPress={openScan}
          />
        </>
      }>
      {hasLights ? (
        <QuickActions />
      ) : (
        <>
          <Lamp level={80} isLarge />
          <StateMessage
            title="No lights yet"
            message="Plug in a light and add it in three short steps. No account needed."
            action={{label: 'Add light', icon: 'plus', onPress: openScan}}
          />
        </>
      )}
      {firstTitleRow && (
        <SectionTitle
          title={firstTitleRow.title}
          action={
            <AppButton
              variant="text"
              icon="plus"
              label="New zone"
              onPress={() => navigation.navigate('zoneEdit')}
            />
          }
        />
      )}
    </Screen>
  );
};
