import {Fragment} from 'react';
import {useSelector} from 'react-redux';
import {formatCount} from '../../domain/format';
import {getOwnEntries, getTargetLights} from '../../domain/home';
import {selectHome} from '../../redux/selectors';
import {Card} from '../common/Card';
import {ChoiceRow} from '../common/ChoiceRow';
import {Divider} from '../common/Divider';

const describeZone = (home, zoneId) => {
  const entryCount = getOwnEntries(home, zoneId).length;
  return [
    formatCount(getTargetLights(home, zoneId).length, 'light'),
    entryCount > 0 && formatCount(entryCount, 'schedule'),
    home.saved.autoSettings[zoneId]?.enabled && 'Auto mode',
  ]
    .filter(Boolean)
    .join(' · ');
};

/**
 * Chooses a zone for a light. `zoneId` is null for no zone, and undefined while
 * the extra option in `children` is chosen.
 */
export const ZoneOptions = ({zoneId, onChange, children}) => {
  const home = useSelector(selectHome);
  return (
    <Card role="radiogroup" aria-label="Zone">
      <ChoiceRow
        role="radio"
        title="No zone"
        isChecked={zoneId === null}
        onPress={() => onChange(null)}
      />
      {home.zones.map(zone => (
        <Fragment key={zone.id}>
          <Divider />
          <ChoiceRow
            role="radio"
            title={zone.name}
            subtitle={describeZone(home, zone.id)}
            isChecked={zone.id === zoneId}
            onPress={() => onChange(zone.id)}
          />
        </Fragment>
      ))}
      {children && <Divider />}
      {children}
    </Card>
  );
};
