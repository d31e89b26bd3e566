<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Search -->
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" />
    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.READ_CONTACTS" />
    <uses-permission android:name="android.permission.REQUEST_DELETE_PACKAGES" />
    <uses-permission
        android:name="android.permission.MANAGE_EXTERNAL_STORAGE"
        tools:ignore="ScopedStorage" />
    <uses-permission
        android:name="android.permission.READ_EXTERNAL_STORAGE"
        android:maxSdkVersion="29" />

    <!-- Widget and device controls -->
    <uses-permission android:name="android.permission.ACCESS_NOTIFICATION_POLICY" />
    <uses-permission
        android:name="android.permission.PACKAGE_USAGE_STATS"
        tools:ignore="ProtectedPermissions" />
    <uses-permission
        android:name="android.permission.WRITE_SETTINGS"
        tools:ignore="ProtectedPermissions" />

    <!-- QR scanner and recording. Screen recordings need WRITE_EXTERNAL_STORAGE below API 29. -->
    <uses-permission android:name="android.permission.CAMERA" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_MICROPHONE" />
    <uses-permission android:name="android.permission.RECORD_AUDIO" />
    <uses-permission
        android:name="android.permission.WRITE_EXTERNAL_STORAGE"
        android:maxSdkVersion="28"
        tools:replace="android:maxSdkVersion" />

    <!-- Timer, and the recorders' Stop notifications -->
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
    <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" />
    <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" />
    <uses-permission android:name="android.permission.VIBRATE" />

    <!-- NetInfo declares this for Wi-Fi details, which Perch does not read. -->
    <uses-permission
        android:name="android.permission.ACCESS_WIFI_STATE"
        tools:node="remove" />

    <uses-feature
        android:name="android.hardware.camera"
        android:required="false" />
    <uses-feature
        android:name="android.hardware.camera.autofocus"
        android:required="false" />
    <uses-feature
        android:name="android.hardware.microphone"
        android:required="false" />

    <!--
        usesCleartextTraffic lets the Private Browser load http pages. Perch's own requests use https.
        supportsRtl is off because the only language is English; right-to-left text still renders.
    -->
    <application
        android:name=".MainApplication"
        android:allowBackup="false"
        android:dataExtractionRules="@xml/data_extraction_rules"
        android:fullBackupContent="false"
        android:icon="@mipmap/ic_launcher"
        android:label="@string/app_name"
        android:requestLegacyExternalStorage="true"
        android:supportsRtl="false"
        android:theme="@style/AppTheme"
        android:usesCleartextTraffic="true"
        tools:replace="android:supportsRtl">

        <activity
            android:name=".MainActivity"
            android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
            android:exported="true"
            android:launchMode="singleTask"
            android:windowSoftInputMode="adjustResize">
            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>
        </activity>

        <!-- Search. Its own task keeps MainActivity from appearing behind it. -->
        <activity
            android:name=".search.SearchActivity"
            android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
            android:excludeFromRecents="true"
            android:exported="false"
            android:launchMode="singleTask"
            android:taskAffinity="app.perch.search"
            android:theme="@style/SearchTheme"
            android:windowSoftInputMode="adjustResize" />
        <activity
            android:name=".search.ExternalSearchActivity"
            android:excludeFromRecents="true"
            android:exported="true"
            android:label="@string/search_external_label"
            android:taskAffinity=""
            android:theme="@android:style/Theme.NoDisplay">
            <intent-filter>
                <action android:name="android.intent.action.ASSIST" />
                <action android:name="android.intent.action.WEB_SEARCH" />
                <category android:name="android.intent.category.DEFAULT" />
            </intent-filter>
            <intent-filter>
                <action android:name="android.intent.action.PROCESS_TEXT" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:mimeType="text/plain" />
            </intent-filter>
        </activity>

        <!-- Widget -->
        <receiver
            android:name=".widget.Widget4x1Provider"
            android:exported="true"
            android:label="@string/widget_label_4x1">
            <intent-filter>
                <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
            </intent-filter>
            <meta-data
                android:name="android.appwidget.provider"
                android:resource="@xml/widget_info_4x1" />
        </receiver>
        <receiver
            android:name=".widget.Widget5x1Provider"
            android:exported="true"
            android:label="@string/widget_label_5x1">
            <intent-filter>
                <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
            </intent-filter>
            <meta-data
                android:name="android.appwidget.provider"
                android:resource="@xml/widget_info_5x1" />
        </receiver>
        <receiver
            android:name=".widget.Widget4x2Provider"
            android:exported="true"
            android:label="@string/widget_label_4x2">
            <intent-filter>
                <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
            </intent-filter>
            <meta-data
                android:name="android.appwidget.provider"
                android:resource="@xml/widget_info_4x2" />
        </receiver>
        <receiver
            android:name=".widget.Widget5x2Provider"
            android:exported="true"
            android:label="@string/widget_label_5x2">
            <intent-filter>
                <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
            </intent-filter>
            <meta-data
                android:name="android.appwidget.provider"
                android:resource="@xml/widget_info_5x2" />
        </receiver>
        <receiver
            android:name=".widget.WidgetReceiver"
            android:exported="false" />
        <activity
            android:name=".widget.ConfigureWidgetActivity"
            android:excludeFromRecents="true"
            android:exported="true"
            android:taskAffinity=""
            android:theme="@android:style/Theme.Translucent.NoTitleBar">
            <intent-filter>
                <action android:name="android.appwidget.action.APPWIDGET_CONFIGURE" />
            </intent-filter>
        </activity>
        <activity
            android:name=".widget.RecentAppActivity"
            android:excludeFromRecents="true"
            android:exported="false"
            android:taskAffinity=""
            android:theme="@android:style/Theme.Translucent.NoTitleBar" />

        <!-- Buttons -->
        <receiver
            android:name=".actions.ButtonReceiver"
            android:exported="false" />
        <activity
            android:name=".actions.ButtonActivity"
            android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
            android:excludeFromRecents="true"
            android:exported="false"
            android:taskAffinity=""
            android:theme="@style/TrampolineTheme" />
        <service
            android:name=".actions.SettingsChangeJob"
            android:exported="false"
            android:permission="android.permission.BIND_JOB_SERVICE" />
        <service
            android:name=".accessibility.SystemActionService"
            android:exported="true"
            android:label="@string/app_name"
            android:permission="android.permission.BIND_ACCESSIBILITY_SERVICE">
            <intent-filter>
                <action android:name="android.accessibilityservice.AccessibilityService" />
            </intent-filter>
            <meta-data
                android:name="android.accessibilityservice"
                android:resource="@xml/system_action_service" />
        </service>
        <service
            android:name=".media.MediaListenerService"
            android:exported="false"
            android:label="@string/app_name"
            android:permission="android.permission.BIND_NOTIFICATION_LISTENER_SERVICE">
            <intent-filter>
                <action android:name="android.service.notification.NotificationListenerService" />
            </intent-filter>
            <!-- From API 31, Android delivers no notification of these types to the service. -->
            <meta-data
                android:name="android.service.notification.disabled_filter_types"
                android:value="ongoing|conversations|alerting|silent" />
        </service>

        <!-- Recording and timer -->
        <activity
            android:name=".screenrecord.ScreenRecordActivity"
            android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
            android:excludeFromRecents="true"
            android:exported="false"
            android:taskAffinity=""
            android:theme="@style/TrampolineTheme" />
        <service
            android:name=".screenrecord.ScreenRecordService"
            android:exported="false"
            android:foregroundServiceType="mediaProjection|microphone" />
        <service
            android:name=".recorder.MicrophoneService"
            android:exported="false"
            android:foregroundServiceType="microphone" />
        <receiver
            android:name=".timer.TimerReceiver"
            android:exported="false">
            <intent-filter>
                <action android:name="android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED" />
                <action android:name="android.intent.action.BOOT_COMPLETED" />
                <action android:name="android.intent.action.MY_PACKAGE_REPLACED" />
                <action android:name="android.intent.action.TIME_SET" />
            </intent-filter>
        </receiver>

        <!-- WebView and ML Kit would otherwise send usage metrics to Google. -->
        <meta-data
            android:name="android.webkit.WebView.MetricsOptOut"
            android:value="true" />
        <service
            android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
            tools:ignore="MissingClass"
            tools:node="remove" />

        <!-- An exported receiver that only benchmarking tools call. -->
        <receiver
            android:name="androidx.profileinstaller.ProfileInstallReceiver"
            tools:ignore="MissingClass"
            tools:node="remove" />
    </application>

    <queries>
        <!-- Launchable apps, and the launcher, which the recent-apps row leaves out. -->
        <intent>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent>
        <intent>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.HOME" />
        </intent>

        <!-- Search lists a settings page only when its action resolves. -->
        <intent><action android:name="android.settings.ACCESSIBILITY_SETTINGS" /></intent>
        <intent><action android:name="android.settings.ACTION_CONDITION_PROVIDER_SETTINGS" /></intent>
        <intent><action android:name="android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS" /></intent>
        <intent><action android:name="android.settings.ACTION_PRINT_SETTINGS" /></intent>
        <intent><action android:name="android.settings.ADD_ACCOUNT_SETTINGS" /></intent>
        <intent><action android:name="android.settings.ADVANCED_MEMORY_PROTECTION_SETTINGS" /></intent>
        <intent><action android:name="android.settings.AIRPLANE_MODE_SETTINGS" /></intent>
        <intent><action android:name="android.settings.ALL_APPS_NOTIFICATION_SETTINGS" /></intent>
        <intent><action android:name="android.settings.APN_SETTINGS" /></intent>
        <intent><action android:name="android.settings.APPLICATION_DEVELOPMENT_SETTINGS" /></intent>
        <intent><action android:name="android.settings.APPLICATION_SETTINGS" /></intent>
        <intent><action android:name="android.settings.APP_LOCALE_SETTINGS" /></intent>
        <intent><action android:name="android.settings.APP_SEARCH_SETTINGS" /></intent>
        <intent><action android:name="android.settings.AUTO_ROTATE_SETTINGS" /></intent>
        <intent><action android:name="android.settings.BATTERY_SAVER_SETTINGS" /></intent>
        <intent><action android:name="android.settings.BIOMETRIC_ENROLL" /></intent>
        <intent><action android:name="android.settings.BLUETOOTH_SETTINGS" /></intent>
        <intent><action android:name="android.settings.CAPTIONING_SETTINGS" /></intent>
        <intent><action android:name="android.settings.CAST_SETTINGS" /></intent>
        <intent><action android:name="android.settings.DATA_ROAMING_SETTINGS" /></intent>
        <intent><action android:name="android.settings.DATA_USAGE_SETTINGS" /></intent>
        <intent><action android:name="android.settings.DATE_SETTINGS" /></intent>
        <intent><action android:name="android.settings.DEVICE_INFO_SETTINGS" /></intent>
        <intent><action android:name="android.settings.DISPLAY_SETTINGS" /></intent>
        <intent><action android:name="android.settings.DREAM_SETTINGS" /></intent>
        <intent><action android:name="android.settings.FINGERPRINT_ENROLL" /></intent>
        <intent><action android:name="android.settings.FIRST_DAY_OF_WEEK_SETTINGS" /></intent>
        <intent><action android:name="android.settings.HARD_KEYBOARD_SETTINGS" /></intent>
        <intent><action android:name="android.settings.HOME_SETTINGS" /></intent>
        <intent><action android:name="android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS" /></intent>
        <intent><action android:name="android.settings.INPUT_METHOD_SETTINGS" /></intent>
        <intent><action android:name="android.settings.INPUT_METHOD_SUBTYPE_SETTINGS" /></intent>
        <intent><action android:name="android.settings.INTERNAL_STORAGE_SETTINGS" /></intent>
        <intent><action android:name="android.settings.LOCALE_SETTINGS" /></intent>
        <intent><action android:name="android.settings.LOCATION_SOURCE_SETTINGS" /></intent>
        <intent><action android:name="android.settings.MANAGE_ALL_APPLICATIONS_SETTINGS" /></intent>
        <intent><action android:name="android.settings.MANAGE_ALL_FILES_ACCESS_PERMISSION" /></intent>
        <intent><action android:name="android.settings.MANAGE_ALL_SIM_PROFILES_SETTINGS" /></intent>
        <intent><action android:name="android.settings.MANAGE_APPLICATIONS_SETTINGS" /></intent>
        <intent><action android:name="android.settings.MANAGE_DEFAULT_APPS_SETTINGS" /></intent>
        <intent><action android:name="android.settings.MANAGE_UNKNOWN_APP_SOURCES" /></intent>
        <intent><action android:name="android.settings.MEASUREMENT_SYSTEM_SETTINGS" /></intent>
        <intent><action android:name="android.settings.MEMORY_CARD_SETTINGS" /></intent>
        <intent><action android:name="android.settings.NETWORK_OPERATOR_SETTINGS" /></intent>
        <intent><action android:name="android.settings.NFCSHARING_SETTINGS" /></intent>
        <intent><action android:name="android.settings.NFC_PAYMENT_SETTINGS" /></intent>
        <intent><action android:name="android.settings.NFC_SETTINGS" /></intent>
        <intent><action android:name="android.settings.NIGHT_DISPLAY_SETTINGS" /></intent>
        <intent><action android:name="android.settings.NOTIFICATION_ASSISTANT_SETTINGS" /></intent>
        <intent><action android:name="android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS" /></intent>
        <intent><action android:name="android.settings.PRIVACY_SETTINGS" /></intent>
        <intent><action android:name="android.settings.QUICK_ACCESS_WALLET_SETTINGS" /></intent>
        <intent><action android:name="android.settings.QUICK_LAUNCH_SETTINGS" /></intent>
        <intent><action android:name="android.settings.REGIONAL_PREFERENCES_SETTINGS" /></intent>
        <intent><action android:name="android.settings.REGION_SETTINGS" /></intent>
        <intent><action android:name="android.settings.REQUEST_MANAGE_MEDIA" /></intent>
        <intent><action android:name="android.settings.REQUEST_MEDIA_ROUTING_CONTROL" /></intent>
        <intent><action android:name="android.settings.REQUEST_SCHEDULE_EXACT_ALARM" /></intent>
        <intent><action android:name="android.settings.SATELLITE_SETTING" /></intent>
        <intent><action android:name="android.settings.SECURITY_SETTINGS" /></intent>
        <intent><action android:name="android.settings.SETTINGS" /></intent>
        <intent><action android:name="android.settings.SHOW_REGULATORY_INFO" /></intent>
        <intent><action android:name="android.settings.SHOW_WORK_POLICY_INFO" /></intent>
        <intent><action android:name="android.settings.SOUND_SETTINGS" /></intent>
        <intent><action android:name="android.settings.SYNC_SETTINGS" /></intent>
        <intent><action android:name="android.settings.TEMPERATURE_UNIT_SETTINGS" /></intent>
        <intent><action android:name="android.settings.USAGE_ACCESS_SETTINGS" /></intent>
        <intent><action android:name="android.settings.USER_DICTIONARY_SETTINGS" /></intent>
        <intent><action android:name="android.settings.VOICE_INPUT_SETTINGS" /></intent>
        <intent><action android:name="android.settings.VPN_SETTINGS" /></intent>
        <intent><action android:name="android.settings.VR_LISTENER_SETTINGS" /></intent>
        <intent><action android:name="android.settings.WEBVIEW_SETTINGS" /></intent>
        <intent><action android:name="android.settings.WIFI_IP_SETTINGS" /></intent>
        <intent><action android:name="android.settings.WIFI_SETTINGS" /></intent>
        <intent><action android:name="android.settings.WIRELESS_SETTINGS" /></intent>
        <intent><action android:name="android.settings.ZEN_MODE_PRIORITY_SETTINGS" /></intent>
        <intent><action android:name="android.settings.action.MANAGE_OVERLAY_PERMISSION" /></intent>
        <intent><action android:name="android.settings.action.MANAGE_WRITE_SETTINGS" /></intent>
    </queries>
</manifest>
