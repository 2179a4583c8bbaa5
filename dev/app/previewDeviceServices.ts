import type { DeviceServices } from '../../src/services/device/deviceServices';

async function downloadCsv(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stand-ins for the browser preview, which has no passcode, share sheet or capture protection. */
export function createPreviewDeviceServices(): DeviceServices {
  return {
    deviceAuthenticator: {
      authenticateUser: async (promptMessage) =>
        window.confirm(`${promptMessage}\n\nA phone asks for its passcode or biometrics here.`)
          ? 'authenticated'
          : 'cancelled',
    },
    fileSharingService: { shareCsv: downloadCsv, deleteSharedFiles: () => Promise.resolve() },
    screenCaptureGuard: {
      blockCapture: () => Promise.resolve(),
      allowCapture: () => Promise.resolve(),
    },
  };
}
