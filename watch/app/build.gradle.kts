plugins {
    alias(libs.plugins.android.application)
    alias(libs.plugins.kotlin.compose)
}

android {
    namespace = "com.pinward.watch"
    compileSdk = 36

    defaultConfig {
        // The Data Layer connects only apps with the same application id and signing certificate.
        applicationId = "com.pinward.app"
        minSdk = 30
        targetSdk = 36
        // Google Play needs version codes that differ from the phone app's.
        versionCode = 1_000_002
        versionName = "1.1.0"
    }

    signingConfigs {
        getByName("debug") {
            // Written by `expo prebuild`, which signs the phone's debug build with it.
            storeFile = rootDir.resolveSibling("mobile/android/app/debug.keystore")
        }
    }

    buildTypes {
        release {
            isMinifyEnabled = true
            isShrinkResources = true
            proguardFiles(getDefaultProguardFile("proguard-android-optimize.txt"), "proguard-rules.pro")
        }
    }

    compileOptions {
        sourceCompatibility = JavaVersion.VERSION_17
        targetCompatibility = JavaVersion.VERSION_17
    }

    buildFeatures { compose = true }
}

dependencies {
    implementation(project(":core"))
    implementation(platform(libs.compose.bom))
    implementation(libs.activity.compose)
    implementation(libs.compose.foundation)
    implementation(libs.coroutines.android)
    implementation(libs.coroutines.play.services)
    // Play services brings a version that breaks registerForActivityResult.
    implementation(libs.fragment)
    implementation(libs.play.services.wearable)
    implementation(libs.wear)
    implementation(libs.wear.compose.foundation)
    implementation(libs.wear.compose.material3)
    implementation(libs.wear.ongoing)
}
