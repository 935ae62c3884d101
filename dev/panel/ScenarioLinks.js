import {createUrlWithOption, readOptions} from '../preview/options';

const SCENARIO_LABELS = {
  empty: 'Fresh install',
  single: 'One light',
  home: 'Family home',
  large: '50 lights',
};

export const ScenarioLinks = () => (
  <nav className="segments" aria-label="Scenario">
    {Object.entries(SCENARIO_LABELS).map(([scenario, label]) => (
      <a
        key={scenario}
        href={createUrlWithOption('scenario', scenario)}
        aria-current={scenario === readOptions().scenario}>
        {label}
      </a>
    ))}
  </nav>
);
