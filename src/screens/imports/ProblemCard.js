import { nearestMatches } from '@dalguji/core/imports/nearest.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  ErrorText,
  Row,
} from '../../components/index.js';
import { causeOf, rowTitle } from './wording.js';

const MOST_OFFERED = 3;

/** The likely clients or products, a tap each, beside the way to any other. */
function RecordChoices({ row, session, onAsk }) {
  const { t } = useTranslation();
  const { type, key, candidates, search } = row.problem.fix;
  const finder = session.catalog[`${type}s`];
  const hasCandidates = candidates.length > 0;
  const nearest = useMemo(
    () => (hasCandidates ? [] : nearestMatches(finder, search)),
    [finder, search, hasCandidates],
  );
  const offered = [...candidates, ...nearest].slice(0, MOST_OFFERED);
  const nameOf = ({ code, name, spec, address }) =>
    [code, name, offered.length > 1 && (spec ?? address)]
      .filter(Boolean)
      .join(' ');
  return (
    <ButtonRow>
      {offered.map(record => (
        <Button
          key={record.id}
          variant="tonal"
          label={t('imports.fix.use', { name: nameOf(record) })}
          onPress={() => session.answer(row.fileIndex, key, record.id)}
        />
      ))}
      {offered.length > 0 ? (
        <Button
          variant="outline"
          label={t('imports.fix.choose')}
          onPress={onAsk}
        />
      ) : (
        <Button
          variant="tonal"
          label={t(`imports.fix.${type}`)}
          onPress={onAsk}
        />
      )}
    </ButtonRow>
  );
}

function ValueChoices({ row, session, onAsk }) {
  const { t } = useTranslation();
  const { type, key, options, isOptional } = row.problem.fix;
  const answer = value => session.answer(row.fileIndex, key, value);
  return (
    <ButtonRow>
      {options?.map(option => (
        <Button
          key={option}
          variant="tonal"
          label={t(`imports.fix.options.${option}`)}
          onPress={() => answer(option)}
        />
      )) ?? (
        <Button
          variant="tonal"
          label={t(`imports.fix.${type}`)}
          onPress={type === 'accept' ? () => answer(true) : onAsk}
        />
      )}
      {isOptional && !options && (
        <Button
          variant="outline"
          label={t('imports.fix.leaveEmpty')}
          onPress={() => answer(null)}
        />
      )}
    </ButtonRow>
  );
}

/** A bad row: where it is, what is wrong, and the ways to mend it on the spot. */
export function ProblemCard({ row, session, onAsk }) {
  const { t } = useTranslation();
  const { files, toFix } = session.preview;
  const { number, fileIndex, problem } = row;
  const { address, fix } = problem;
  const isTwin = other =>
    other !== row &&
    other.fileIndex === fileIndex &&
    other.problem.fix.key === fix.key;
  const twinCount = toFix.filter(isTwin).length;
  const Choices = fix.candidates ? RecordChoices : ValueChoices;
  return (
    <Card>
      <Row align="baseline">
        <AppText variant="strong" numberOfLines={2} grow>
          {rowTitle(row)}
        </AppText>
        <AppText variant="secondary">
          {t(address ? 'imports.preview.cell' : 'imports.preview.row', {
            number,
            address,
          })}
        </AppText>
      </Row>
      {files.length > 1 && (
        <AppText variant="secondary" numberOfLines={1}>
          {files[fileIndex].name}
        </AppText>
      )}
      <ErrorText message={causeOf(problem)} />
      {twinCount > 0 && (
        <AppText variant="secondary">
          {t('imports.preview.sameIn', { count: twinCount })}
        </AppText>
      )}
      {fix.type && (
        <Choices
          row={row}
          session={session}
          onAsk={() =>
            onAsk({ ...fix, fileIndex, problem, title: rowTitle(row) })
          }
        />
      )}
    </Card>
  );
}
