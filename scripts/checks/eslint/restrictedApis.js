const NETWORK_MESSAGE = 'The app never uses the network.';
const HERMES_MESSAGE = 'Hermes lacks this API, although Node and browsers have it.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const PUSH_FUNCTIONS = [
  'addPushTokenListener',
  'getDevicePushTokenAsync',
  'getExpoPushTokenAsync',
  'setAutoServerRegistrationEnabledAsync',
  'subscribeToTopicAsync',
  'unregisterForNotificationsAsync',
  'unsubscribeFromTopicAsync',
];

function restrictBarrel(name, examplePath) {
  return {
    name,
    allowTypeImports: true,
    message: `Metro bundles the whole barrel. Import by path, as in '${examplePath}'.`,
  };
}

const restrictedModules = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  {
    name: 'expo-calendar',
    message: "Its old functions compile and then throw. Import 'expo-calendar/legacy'.",
  },
  restrictBarrel('date-fns', 'date-fns/startOfDay'),
  restrictBarrel('date-fns/fp', 'date-fns/startOfDay'),
  restrictBarrel('date-fns/locale', 'date-fns/locale/ko'),
  restrictBarrel('@expo/vector-icons', '@expo/vector-icons/Ionicons'),
];

/** For code that ships in the phone bundle. */
const releaseRules = {
  'no-restricted-imports': ['error', { paths: restrictedModules }],
  'no-restricted-globals': [
    'error',
    {
      checkGlobalObject: true,
      globalObjects: ['global'],
      globals: [
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'crypto', message: HERMES_MESSAGE },
      ],
    },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
    { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
    { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
  ],
  'no-restricted-syntax': [
    'error',
    {
      // Matched by name because `importNames` would also reject a namespace import.
      selector: `Identifier[name=/^(${PUSH_FUNCTIONS.join('|')})$/]`,
      message: `Push functions contact a server. ${NETWORK_MESSAGE}`,
    },
    {
      selector: [
        "BinaryExpression[left.property.name='OS'][right.value='web']",
        "BinaryExpression[right.property.name='OS'][left.value='web']",
        "SwitchStatement[discriminant.property.name='OS'] > SwitchCase[test.value='web']",
        "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
      ].join(', '),
      message: 'src/ is written for the phone. Supply what a browser lacks from dev/.',
    },
  ],
};

const domainRules = {
  'no-restricted-imports': [
    'error',
    {
      // A later configuration replaces a rule's options, so `paths` is repeated.
      paths: restrictedModules,
      patterns: [
        {
          regex: '^@?(react|expo|zustand)($|[-/])',
          message: 'The domain is pure and imports neither React nor Expo.',
        },
      ],
    },
  ],
};

module.exports = { domainRules, releaseRules };
