"""Speech recognition with PocketSphinx and the English model in its package."""

from collections.abc import Iterator
from io import BytesIO
from typing import IO

import av
from pocketsphinx import Decoder, Segmenter

SAMPLE_RATE = 16_000


def decode_samples(audio: IO[bytes]) -> Iterator[bytes]:
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE)
    with av.open(audio, "r") as container:
        for frame in container.decode(audio=0):
            for resampled in resampler.resample(frame):
                yield bytes(resampled.planes[0])[: resampled.samples * 2]


def recognize_speech(audio: IO[bytes]) -> str:
    """Raise ValueError if `audio` cannot be decoded."""
    try:
        # The trailing silence ends the last segment.
        samples = BytesIO(b"".join(decode_samples(audio)) + bytes(2 * SAMPLE_RATE))
    except (av.FFmpegError, IndexError) as error:
        raise ValueError("The file holds no decodable audio stream.") from error
    segments = list(Segmenter(sample_rate=SAMPLE_RATE).segment(samples))
    if not segments:
        return ""
    decoder = Decoder(samprate=SAMPLE_RATE, loglevel="FATAL")
    phrases = []
    for segment in segments:
        decoder.start_utt()
        decoder.process_raw(segment.pcm, full_utt=True)
        decoder.end_utt()
        if (hypothesis := decoder.hyp()) and hypothesis.hypstr:
            phrases.append(f"{hypothesis.hypstr.capitalize()}.")
    return " ".join(phrases)
