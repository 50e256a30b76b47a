import * as resources from './resources';

const listEntries = (value, path) =>
  typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        listEntries(child, `${path}.${key}`),
      );

const listPlaceholders = text =>
  [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();

it.each(Object.keys(resources))(
  'has the same keys and placeholders of %s in both languages',
  name => {
    const describeResource = locale =>
      Object.fromEntries(
        listEntries(resources[name][locale], name)
          .filter(([path]) => !path.endsWith('_one'))
          .map(([path, text]) => [path, listPlaceholders(text)]),
      );
    expect(describeResource('zh')).toEqual(describeResource('en'));
  },
);
