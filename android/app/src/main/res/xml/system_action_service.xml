<?xml version="1.0" encoding="utf-8"?>
<!-- Without accessibilityEventTypes the service receives no events. -->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:accessibilityFeedbackType="feedbackGeneric"
    android:canRetrieveWindowContent="false"
    android:description="@string/actions_accessibility_description"
    android:isAccessibilityTool="false" />
