import { CheckMark, ListRow } from '../../components/index.js';

/** A row that adds its id to the chosen ones, or takes it out. */
export function CheckRow({ id, chosenIds, onChange, ...row }) {
  const checked = chosenIds.includes(id);
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      leading={<CheckMark checked={checked} />}
      onPress={() =>
        onChange(
          checked
            ? chosenIds.filter(other => other !== id)
            : [...chosenIds, id],
        )
      }
      {...row}
    />
  );
}
