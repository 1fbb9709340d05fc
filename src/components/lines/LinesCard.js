import { Card, ErrorText, LinkButton, Row } from '../index.js';

/** Line rows, and under them links such as "Add product". Empty actions are skipped. */
export function LinesCard({ actions = [], error, children }) {
  const links = actions.filter(Boolean);
  return (
    <Card divided tone={error ? 'error' : undefined}>
      {children}
      {error ? <ErrorText message={error} /> : null}
      {links.length > 0 && (
        <Row spread wrap>
          {links.map(link => (
            <LinkButton key={link.label} {...link} />
          ))}
        </Row>
      )}
    </Card>
  );
}
