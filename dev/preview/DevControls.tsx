import type { ReactElement } from 'react';

import { SCENARIO_NAMES } from '../scenarios';
import { FAULT_NAMES } from './parameters';

const OPTIONS_BY_PARAMETER = {
  scenario: SCENARIO_NAMES,
  region: ['GB', 'US', 'CA', 'DE'],
  fontScale: ['2', '3.1'],
  fault: FAULT_NAMES,
};

function reloadWithParameter(name: string, value: string): void {
  const parameters = new URLSearchParams(location.search);
  if (value === '') {
    parameters.delete(name);
  } else {
    parameters.set(name, value);
  }
  location.search = parameters.toString();
}

/** Stands beside the phone frame on a wide window. */
export function DevControls(): ReactElement {
  const parameters = new URLSearchParams(location.search);
  return (
    <aside className="controls" aria-label="Preview controls">
      <strong>Preview</strong>
      {Object.entries(OPTIONS_BY_PARAMETER).map(([name, options]) => (
        <label key={name}>
          {name}
          <select
            defaultValue={parameters.get(name) ?? ''}
            onChange={event => reloadWithParameter(name, event.target.value)}
          >
            <option value="">default</option>
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <p>
        With the default scenario, data is kept in this browser. Other scenarios
        are held in memory.
      </p>
    </aside>
  );
}
