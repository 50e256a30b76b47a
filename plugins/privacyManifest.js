/** What the server stores for a user who has signed in. Apple counts that as collected. */
const SYNCED_DATA_TYPES = [
  'Name',
  'UserID',
  'OtherFinancialInfo',
  'PhotosorVideos',
  'OtherUserContent',
  'PurchaseHistory',
];

const REASONS_BY_API_CATEGORY = {
  // Checking for free space before writing
  DiskSpace: ['E174.1'],
  // Files in the app's containers, and files that the user picked
  FileTimestamp: ['C617.1', '3B52.1'],
  // Measuring elapsed time
  SystemBootTime: ['35F9.1'],
  // The app's own defaults, and those shared with the widget
  UserDefaults: ['CA92.1', '1C8F.1'],
};

module.exports = {
  PRIVACY_MANIFEST: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: SYNCED_DATA_TYPES.map(dataType => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: [
        'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      ],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
      ([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      }),
    ),
  },
};
