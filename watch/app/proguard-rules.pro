# Gson reads the core's field names, generic types and annotations by reflection.
-keepattributes Signature, RuntimeVisibleAnnotations
-keep class com.pinward.watch.core.** { *; }
-keep class com.google.gson.reflect.TypeToken { *; }
-keep class * extends com.google.gson.reflect.TypeToken
