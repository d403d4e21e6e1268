import type {PreviewDevice} from '../previewDevice';
import {CheckboxField} from './CheckboxField';
import {SelectField} from './SelectField';
import {SubmitField} from './SubmitField';

function resetDevice() {
  localStorage.clear();
  window.location.reload();
}

export function SystemSection({device}: {device: PreviewDevice}) {
  const state = device.getState();

  return (
    <section>
      <h2>Phone</h2>
      <CheckboxField
        label="Airplane mode"
        isChecked={state.isAirplaneMode}
        onChange={isAirplaneMode => device.setState({isAirplaneMode})}
      />
      <CheckboxField
        label="App in the foreground"
        isChecked={state.isForeground}
        onChange={isForeground => device.setState({isForeground})}
      />
      <CheckboxField
        label="Storage full"
        isChecked={state.isStorageFull}
        onChange={isStorageFull => device.setState({isStorageFull})}
      />
      <SelectField
        label="Language"
        value={state.languageCode}
        options={[
          ['en', 'English'],
          ['ro', 'Română'],
          ['hu', 'Magyar'],
        ]}
        onChange={languageCode => device.setState({languageCode})}
      />
      <SubmitField
        label="Incoming link"
        placeholder="hotar://…"
        pattern="\s*hotar://.+"
        buttonLabel="Open"
        onSubmit={device.openLink}
      />
      <div className="panel-buttons">
        <button onClick={resetDevice}>Erase the phone and restart</button>
      </div>
    </section>
  );
}
