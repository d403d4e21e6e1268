import type {LatLon} from '@hotar/core';
import {useState} from 'react';

import {applyOffset, DEFAULT_DEVICE_STATE} from '../fakes';
import type {PreviewDevice} from '../previewDevice';
import {CheckboxField} from './CheckboxField';
import {RangeField} from './RangeField';
import {SubmitField} from './SubmitField';

const DIRECTIONS = [
  {label: '← West', north: 0, east: -1},
  {label: '↑ North', north: 1, east: 0},
  {label: '↓ South', north: -1, east: 0},
  {label: '→ East', north: 0, east: 1},
];

const PRESETS: Record<string, LatLon> = {
  Sânpetru: DEFAULT_DEVICE_STATE.position,
  Brașov: {lat: 45.6427, lon: 25.5887},
  București: {lat: 44.4268, lon: 26.1025},
  Paris: {lat: 48.85, lon: 2.35},
};

/** A closed 50 × 40 m loop that starts and ends at the current position. */
const LOOP_OFFSETS = [
  {northM: 0, eastM: 50},
  {northM: 40, eastM: 50},
  {northM: 40, eastM: 0},
  {northM: 0, eastM: 0},
];

export function PositionSection({device}: {device: PreviewDevice}) {
  const [stepM, setStepM] = useState(10);
  const [isWalkMode, setIsWalkMode] = useState(false);
  const {position} = device.getState();

  function moveTo(target: LatLon) {
    if (isWalkMode) {
      device.walk([target]);
    } else {
      device.setPosition(target);
    }
  }

  return (
    <section>
      <h2>
        Position
        <output>
          {position.lat.toFixed(6)}, {position.lon.toFixed(6)}
        </output>
      </h2>
      <div className="panel-buttons">
        {DIRECTIONS.map(({label, north, east}) => (
          <button
            key={label}
            onClick={() =>
              moveTo(
                applyOffset(position, {
                  northM: north * stepM,
                  eastM: east * stepM,
                }),
              )
            }>
            {label}
          </button>
        ))}
      </div>
      <RangeField
        label={`Step: ${stepM} m`}
        value={stepM}
        min={1}
        max={100}
        onChange={setStepM}
      />
      <CheckboxField
        label="Walk there instead of jumping"
        isChecked={isWalkMode}
        onChange={setIsWalkMode}
      />
      <div className="panel-buttons">
        <button
          onClick={() =>
            device.map.isReady() && moveTo(device.map.getViewport().center)
          }>
          To map centre
        </button>
        <button
          onClick={() =>
            device.walk(
              LOOP_OFFSETS.map(offset => applyOffset(position, offset)),
            )
          }>
          Walk 50 × 40 m
        </button>
        <button onClick={() => device.walk([])}>Stop</button>
      </div>
      <div className="panel-buttons">
        {Object.entries(PRESETS).map(([name, preset]) => (
          <button key={name} onClick={() => device.setPosition(preset)}>
            {name}
          </button>
        ))}
      </div>
      <SubmitField
        label="Latitude, longitude"
        placeholder="45.7225, 25.6405"
        pattern="\s*-?[0-8]?\d(\.\d+)?\s*,\s*-?1?\d?\d(\.\d+)?\s*"
        buttonLabel="Jump"
        onSubmit={text => {
          const [lat = 0, lon = 0] = text.split(',').map(Number);
          device.setPosition({lat, lon});
        }}
      />
    </section>
  );
}
