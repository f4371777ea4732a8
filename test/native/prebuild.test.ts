import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig, XML } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { APP_GROUP, URL_SCHEME } from "../../apps/mobile/src/appIdentity";
import { ANDROID_DIRECTORY, listCaptures, listFiles, readSources } from "./nativeFiles";

const APP_DIRECTORY = "apps/mobile";
const GENERATED_DIRECTORIES = ["ios", "android", "dist", "node_modules", ".expo"].map((name) =>
  path.join(APP_DIRECTORY, name),
);

// Prebuild runs on a copy, so that it does not replace a developer's native projects.
const projectDirectory = mkdtempSync(path.join(tmpdir(), "minutebook-prebuild-"));

function runTool(...toolArguments) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return execFileSync("npx", toolArguments, {
    cwd: projectDirectory,
    env,
    encoding: "utf8",
    stdio: "pipe",
  });
}

function readOutput(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), "utf8");
}

function readManifest(sourceSet) {
  const filePath = path.join(projectDirectory, "android/app/src", sourceSet, "AndroidManifest.xml");
  return AndroidConfig.Manifest.readAndroidManifestAsync(filePath);
}

beforeAll(() => {
  cpSync(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !GENERATED_DIRECTORIES.includes(source),
  });
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  runTool("expo", "prebuild", "--no-install");
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("iOS", () => {
  const readProject = () => readOutput("ios/Minutebook.xcodeproj/project.pbxproj");
  const readIosFiles = (extension) => readSources(path.join(projectDirectory, "ios"), extension);

  test("has an app target and an extension target", () => {
    expect(listCaptures(readProject(), /com\.apple\.product-type\.([\w-]+)/g).sort()).toEqual([
      "app-extension",
      "application",
    ]);
  });

  test("both targets have the same minimum version", () => {
    expect(
      new Set(listCaptures(readProject(), /IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/g)),
    ).toEqual(new Set(["16.4"]));
  });

  test("both targets belong to the one App Group", () => {
    const groupsByTarget = listFiles(path.join(projectDirectory, "ios"), ".entitlements").map(
      (filePath) => listCaptures(readFileSync(filePath, "utf8"), /<string>(group\..*)<\/string>/g),
    );
    expect(groupsByTarget).toEqual([[APP_GROUP], [APP_GROUP]]);
  });

  test("registers the link scheme", () => {
    expect(readOutput("ios/Minutebook/Info.plist")).toContain(`<string>${URL_SCHEME}</string>`);
  });

  test.each(["ios/Minutebook", "targets/widget"])(
    "%s declares its use of shared defaults",
    (directory) => {
      expect(readOutput(`${directory}/PrivacyInfo.xcprivacy`)).toContain("1C8F.1");
    },
  );

  test("has no usage description or push entitlement", () => {
    expect(readIosFiles(".plist") + readIosFiles(".entitlements")).not.toMatch(
      /UsageDescription|aps-environment/,
    );
  });
});

describe("Android", () => {
  test("declares the widget receiver", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      await readManifest("main"),
    );
    expect(application.receiver).toMatchObject([
      { $: { "android:name": "app.minutebook.widget.WeekWidgetProvider" } },
    ]);
  });

  test("links the widget module", () => {
    expect(
      runTool("expo-modules-autolinking", "resolve", "--platform", "android", "--json"),
    ).toContain("app.minutebook.widget.WeekWidgetModule");
  });

  test("registers the link scheme", async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest("main"))).toContain(
      URL_SCHEME,
    );
  });

  test("disables cloud backup", async () => {
    expect(AndroidConfig.AllowBackup.getAllowBackupFromManifest(await readManifest("main"))).toBe(
      false,
    );
  });

  test("a release build removes every permission", async () => {
    const manifests = [await readManifest("main"), await readManifest("release")];
    const permissions = manifests.flatMap(({ manifest }) =>
      manifest["uses-permission"].map((element) => element.$),
    );
    const toNames = (elements) => new Set(elements.map((element) => element["android:name"]));
    expect(toNames(permissions.filter((element) => element["tools:node"] === "remove"))).toEqual(
      toNames(permissions),
    );
  });

  test.each(listFiles(ANDROID_DIRECTORY, ".xml"))("%s is well-formed", async (filePath) => {
    await expect(XML.parseXMLAsync(readFileSync(filePath, "utf8"))).resolves.toBeTruthy();
  });

  test("every widget resource that is referenced exists", () => {
    const xml = readSources(ANDROID_DIRECTORY, ".xml");
    const resourceFiles = [
      ...listFiles(ANDROID_DIRECTORY, ".xml"),
      ...listFiles(ANDROID_DIRECTORY, ".png"),
    ];
    const definitions = [
      ...listCaptures(resourceFiles.join("\n"), /res\/([a-z]+)[\w-]*\/(\w+)\./g),
      ...listCaptures(xml, /<(color|string|style) name="(\w+)"/g),
      ...listCaptures(xml, /@\+(id)\/(\w+)/g),
    ];
    const references = [
      ...listCaptures(xml, /@([a-z]+)\/(\w+)/g),
      ...listCaptures(readSources(ANDROID_DIRECTORY, ".kt"), /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
      ...listCaptures(
        readOutput("android/app/src/main/AndroidManifest.xml"),
        /@(\w+)\/(week_widget\w*)/g,
      ),
    ];
    expect(references).toContain("xml/week_widget_info");
    expect(references.filter((reference) => !definitions.includes(reference))).toEqual([]);
  });
});
