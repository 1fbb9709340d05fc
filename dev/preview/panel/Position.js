import { CLIENTS } from '../../demo/clients.js';
import { WHOLESALER } from '../../town/addresses.js';
import { Choice, Section, useSwitch } from './parts.js';

const STEP = 0.001; // about 100 m
const MOVES = {
  West: { lat: 0, lng: -STEP },
  North: { lat: STEP, lng: 0 },
  South: { lat: -STEP, lng: 0 },
  East: { lat: 0, lng: STEP },
};

const PLACES = [{ ...WHOLESALER, name: 'The warehouse' }, ...CLIENTS];
const ELSEWHERE = -1;
const PLACE_NAMES = {
  ...PLACES.map(place => place.name),
  [ELSEWHERE]: 'Elsewhere',
};

export function Position({ remote }) {
  const { position } = remote.switches;
  const { lat, lng } = useSwitch(position);
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  const goTo = place =>
    place && position.set({ lat: place.lat, lng: place.lng });

  function goToTyped(text) {
    const numbers = text.split(',').map(Number);
    if (numbers.length === 2 && numbers.every(Number.isFinite)) {
      goTo({ lat: numbers[0], lng: numbers[1] });
    }
  }

  return (
    <Section title="GPS position" open={false}>
      <Choice
        label="At"
        options={PLACE_NAMES}
        value={PLACES.findIndex(each => each.lat === lat && each.lng === lng)}
        onChange={index => goTo(PLACES[index])}
      />
      <label className="row">
        Latitude, longitude
        <input
          key={coordinates}
          type="text"
          defaultValue={coordinates}
          onBlur={event => goToTyped(event.target.value)}
        />
      </label>
      <div className="buttons">
        {Object.entries(MOVES).map(([direction, move]) => (
          <button
            key={direction}
            onClick={() => goTo({ lat: lat + move.lat, lng: lng + move.lng })}
          >
            {direction}
          </button>
        ))}
      </div>
    </Section>
  );
}
