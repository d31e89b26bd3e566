<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="actions_unsupported">Not available on this device</string>
    <string name="actions_needs_permission">This button needs access. Tap it again to allow it.</string>
    <string name="actions_try_again">That didn’t work. Tap it again.</string>
    <string name="actions_invalid_url">This button’s link isn’t a web address. Edit it in Perch.</string>

    <string name="actions_accessibility_description">Perch uses this only when you tap a button on your bar: to lock the screen, take a screenshot, or open the power menu, recents, notifications or quick settings. It can’t read your screen or your typing.</string>
    <string name="actions_accessibility_disconnected">Switch Perch off and on again in Accessibility settings</string>

    <string name="actions_torch_busy">The flashlight is unavailable while the camera is in use</string>
    <string name="actions_ring_mode_ring">Ring mode: sound</string>
    <string name="actions_ring_mode_vibrate">Ring mode: vibrate</string>
    <string name="actions_ring_mode_silent">Ring mode: silent</string>
    <string name="actions_ring_mode_unchanged">The ring mode didn’t change. Is Do Not Disturb on?</string>
    <string name="actions_do_not_disturb_on">Do Not Disturb is on</string>
    <string name="actions_do_not_disturb_off">Do Not Disturb is off</string>
    <string name="actions_do_not_disturb_external">Do Not Disturb is still on. End it in quick settings.</string>
    <plurals name="actions_screen_timeout_seconds">
        <item quantity="one">Screen timeout: %d second</item>
        <item quantity="other">Screen timeout: %d seconds</item>
    </plurals>
    <plurals name="actions_screen_timeout_minutes">
        <item quantity="one">Screen timeout: %d minute</item>
        <item quantity="other">Screen timeout: %d minutes</item>
    </plurals>

    <string name="actions_nothing_playing">Nothing playing</string>
    <string name="actions_only_player">%1$s is the only open player</string>
    <string name="actions_player_switched">Switched to %1$s</string>
    <string name="actions_player_has_no_screen">This player has no screen to open</string>

    <string name="actions_recording_channel">Screen recording</string>
    <string name="actions_recording_title">Recording your screen</string>
    <string name="actions_recording_text">Tap to stop and save</string>
    <string name="actions_recording_stop">Stop</string>
    <string name="actions_recording_saved">Recording saved to your gallery</string>
    <string name="actions_recording_size_limit">The recording ran out of space. It’s saved in your gallery.</string>
    <string name="actions_recording_interrupted">The recording stopped early. It’s saved in your gallery.</string>
    <string name="actions_recording_no_space">Not enough space to record. Free up some storage.</string>
    <string name="actions_recording_failed">Couldn’t record the screen. Try again.</string>
    <string name="actions_recording_needs_storage">To save recordings, allow Storage in Perch’s app info</string>
</resources>
