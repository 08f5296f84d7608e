import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const eslint = new ESLint({ cwd: path.join(import.meta.dirname, '../..') });

/** Lints a screen that returns `jsx` with the project's configuration, and returns the violated rules. */
async function lintScreen(jsx) {
  const sourceText = `export function ExampleScreen(props) { return ${jsx}; }`;
  const [{ messages }] = await eslint.lintText(sourceText, {
    filePath: 'mobile/src/screens/settings/ExampleScreen.js',
  });
  return messages.map((message) => message.ruleId);
}

const JSX_BY_POSITION = {
  'a child': '<props.Text>Sign out</props.Text>',
  'a conditional child': "<props.Text>{props.isOn ? 'On' : props.text}</props.Text>",
  'a template literal': '<props.Text>{`Signed in as ${props.name}`}</props.Text>',
  'a label prop': '<props.Button label="Sign out" />',
  'an accessibility label': '<props.Button aria-label="Sign out" />',
};

for (const [position, jsx] of Object.entries(JSX_BY_POSITION)) {
  test(`ESLint rejects literal text in ${position}`, async () => {
    assert.deepEqual(await lintScreen(jsx), ['i18next/no-literal-string']);
  });
}

test('ESLint rejects literal text in a toast', async () => {
  const ruleIds = await lintScreen("<props.Button onPress={(showToast) => showToast('Saved')} />");

  assert.deepEqual(ruleIds, ['no-restricted-syntax']);
});

test('ESLint accepts translated text', async () => {
  assert.deepEqual(await lintScreen(`<props.Button icon="logout" label={props.t('auth.signOut')} />`), []);
});
