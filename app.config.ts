import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withAndroidStyles } from 'expo/config-plugins';

const BUNDLE_IDENTIFIER = 'app.rastrum.mobile';
const BRAND_COLOR = '#5B21E0';
const COMPRESSED_MUSICXML = {
    typeIdentifier: 'com.recordare.musicxml',
    mimeType: 'application/vnd.recordare.musicxml',
};
const PLAIN_MUSICXML = {
    typeIdentifier: 'com.recordare.musicxml.uncompressed',
    mimeType: 'application/vnd.recordare.musicxml+xml',
};

// Android file managers rarely know the MusicXML types and send one of the generic ones.
const ANDROID_MIME_TYPES = [
    COMPRESSED_MUSICXML.mimeType,
    PLAIN_MUSICXML.mimeType,
    'application/octet-stream',
    'application/xml',
    'text/xml',
];

const config: ExpoConfig = {
    name: 'Rastrum',
    slug: 'rastrum',
    scheme: 'rastrum',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: BUNDLE_IDENTIFIER,
        buildNumber: '1',
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            LSSupportsOpeningDocumentsInPlace: false,
            CFBundleDocumentTypes: [
                {
                    CFBundleTypeName: 'MusicXML',
                    CFBundleTypeRole: 'Viewer',
                    LSHandlerRank: 'Alternate',
                    LSItemContentTypes: [
                        COMPRESSED_MUSICXML.typeIdentifier,
                        PLAIN_MUSICXML.typeIdentifier,
                        'public.xml',
                    ],
                },
            ],
            UTImportedTypeDeclarations: [
                {
                    UTTypeIdentifier: COMPRESSED_MUSICXML.typeIdentifier,
                    UTTypeConformsTo: ['public.zip-archive'],
                    UTTypeTagSpecification: {
                        'public.filename-extension': ['mxl'],
                        'public.mime-type': [COMPRESSED_MUSICXML.mimeType],
                    },
                },
                {
                    UTTypeIdentifier: PLAIN_MUSICXML.typeIdentifier,
                    UTTypeConformsTo: ['public.xml'],
                    UTTypeTagSpecification: {
                        'public.filename-extension': ['musicxml'],
                        'public.mime-type': [PLAIN_MUSICXML.mimeType],
                    },
                },
            ],
        },
    },
    android: {
        package: BUNDLE_IDENTIFIER,
        versionCode: 1,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: BRAND_COLOR,
        },
        // A restored database would resend another phone's unsent edits. The server holds the library.
        allowBackup: false,
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.RECORD_AUDIO',
        ],
        intentFilters: [
            {
                action: 'VIEW',
                category: ['DEFAULT'],
                data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
            },
        ],
    },
    plugins: [
        ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/logo.png',
                imageWidth: 112,
                backgroundColor: '#FAF9FD',
                dark: { backgroundColor: '#0E0C14' },
            },
        ],
        [
            'react-native-audio-api',
            {
                iosBackgroundMode: false,
                androidForegroundService: false,
                androidPermissions: [],
                disableFFmpeg: true,
                disableStaticExternalLibs: true,
            },
        ],
        'expo-sqlite',
        '@react-native-community/datetimepicker',
    ],
};

/** A page-turn pedal changes the `navigation` configuration when it connects, which would restart the activity. */
function withNavigationConfigChange(baseConfig: ExpoConfig): ExpoConfig {
    return withAndroidManifest(baseConfig, (manifestConfig) => {
        const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
        const configChanges = new Set(attributes['android:configChanges']?.split('|')).add('navigation');
        attributes['android:configChanges'] = [...configChanges].join('|');
        return manifestConfig;
    });
}

/** After a key press Android tints the focused view, and the pedal's listener view covers the whole score. */
function withoutFocusHighlight(baseConfig: ExpoConfig): ExpoConfig {
    return withAndroidStyles(baseConfig, (stylesConfig) => {
        stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
            add: true,
            parent: AndroidConfig.Styles.getAppThemeGroup(),
            name: 'android:defaultFocusHighlightEnabled',
            value: 'false',
            targetApi: '26',
        });
        return stylesConfig;
    });
}

export default withoutFocusHighlight(withNavigationConfigChange(config));
