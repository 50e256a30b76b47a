import {readFileSync} from 'node:fs';
import {privacy} from './resources';

const formatPolicy = ({title, sections}) =>
  [
    `# ${title}`,
    ...Object.values(sections).flatMap(section => [
      `## ${section.title}`,
      section.text,
    ]),
  ].join('\n\n');

it('publishes the policy that the app shows', () => {
  expect(readFileSync('docs/privacy-policy.md', 'utf8')).toBe(
    `${formatPolicy(privacy.en)}\n\n${formatPolicy(privacy.zh)}\n`,
  );
});
