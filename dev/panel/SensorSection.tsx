import type {PreviewDevice} from '../previewDevice';
import {CheckboxField} from './CheckboxField';
import {RangeField} from './RangeField';
import {SelectField} from './SelectField';

const PERMISSION_ANSWERS = [
  ['granted', 'Precise'],
  ['approximate', 'Approximate'],
  ['denied', 'Denied'],
  ['blocked', 'Blocked'],
] as const;

export function SensorSection({device}: {device: PreviewDevice}) {
  const state = device.getState();

  return (
    <section>
      <h2>Sensors</h2>
      <SelectField
        label="GPS"
        value={state.gpsStatus}
        options={[
          ['on', 'On'],
          ['no_fix', 'No fix'],
          ['off', 'Switched off'],
        ]}
        onChange={gpsStatus => device.setState({gpsStatus})}
      />
      <RangeField
        label={`Accuracy: ±${state.accuracyM} m`}
        value={state.accuracyM}
        min={1}
        max={60}
        onChange={accuracyM => device.setState({accuracyM})}
      />
      <CheckboxField
        label="GPS noise"
        isChecked={state.hasGpsNoise}
        onChange={hasGpsNoise => device.setState({hasGpsNoise})}
      />
      <CheckboxField
        label="Compass"
        isChecked={state.headingDeg !== null}
        onChange={hasCompass =>
          device.setState({headingDeg: hasCompass ? 0 : null})
        }
      />
      {state.headingDeg !== null && (
        <RangeField
          label={`Heading: ${state.headingDeg}°`}
          value={state.headingDeg}
          min={0}
          max={359}
          onChange={headingDeg => device.setState({headingDeg})}
        />
      )}
      <SelectField
        label="Location permission"
        value={state.permission}
        options={[['undetermined', 'Not asked yet'], ...PERMISSION_ANSWERS]}
        onChange={device.changePermission}
      />
      <SelectField
        label="Answer when asked"
        value={state.permissionAnswer}
        options={PERMISSION_ANSWERS}
        onChange={permissionAnswer => device.setState({permissionAnswer})}
      />
    </section>
  );
}
