/** The accounts that the development server seeds. */
const TEST_EMAILS = [
  'owner@hotar.example',
  'neighbor1@hotar.example',
  'neighbor2@hotar.example',
  'neighbor3@hotar.example',
  'moderator@hotar.example',
];
const TEST_PASSWORD = 'hotar-dev-1970';
const INBOX_URL = 'http://localhost:8025';

export function LoginSection() {
  return (
    <section>
      <h2>
        Test logins
        <a href={INBOX_URL} target="_blank" rel="noreferrer">
          Mail inbox
        </a>
      </h2>
      {TEST_EMAILS.map(email => (
        <code key={email}>{email}</code>
      ))}
      <p>
        Password: <code>{TEST_PASSWORD}</code>
      </p>
    </section>
  );
}
