// expo-router's testing library replaces Reanimated with its mock, which lacks the APIs that
// ReanimatedSwipeable calls. The actual module runs under Jest through Reanimated's resolver.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
