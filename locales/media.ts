const en = {
  media: {
    takePhoto: 'Take photo',
    retake: 'Retake',
    photoPosition: 'Photo {{position}} of {{total}}',
    previousPhoto: 'Previous photo',
    nextPhoto: 'Next photo',
    fullSizeUnavailable: 'The clear photo will open when there is internet.',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    cameraDeniedTitle: 'Allow the camera',
    cameraFailedTitle: 'The camera did not start',
    cameraFailedMessage: 'Close other apps that use the camera, then try again.',
    captureFailed: 'The photo was not saved. Free some space and try again.',
  },
};

const hi: typeof en = {
  media: {
    takePhoto: 'फ़ोटो खींचें',
    retake: 'दोबारा खींचें',
    photoPosition: 'फ़ोटो {{position}} / {{total}}',
    previousPhoto: 'पिछली फ़ोटो',
    nextPhoto: 'अगली फ़ोटो',
    fullSizeUnavailable: 'साफ़ फ़ोटो इंटरनेट आने पर खुलेगी।',
    torchOn: 'टॉर्च जलाएँ',
    torchOff: 'टॉर्च बुझाएँ',
    cameraDeniedTitle: 'कैमरे की अनुमति दें',
    cameraFailedTitle: 'कैमरा चालू नहीं हुआ',
    cameraFailedMessage: 'कैमरा चलाने वाले दूसरे ऐप बंद करके फिर कोशिश करें।',
    captureFailed: 'फ़ोटो सेव नहीं हुई। थोड़ी जगह खाली करके फिर कोशिश करें।',
  },
};

export const media = { en, hi };
