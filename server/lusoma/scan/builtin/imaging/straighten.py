"""Estimates the homography that makes a sheet's rules and text lines parallel to the axes."""

import cv2
import numpy as np
from numpy.typing import NDArray

from lusoma.scan.builtin.imaging.morphology import Pixels, as_pixels, scale_image

Matrix = NDArray[np.float64]

# Longer side, in pixels, of the copies in which segments are detected. Rules show in the first;
# in the second a text line blurs into a bar, which gives an unruled sheet its direction.
RULE_DETECTION_SIZE = 720
TEXT_DETECTION_SIZE = 260
# With rules of this total length, the less precise text lines are not needed.
MIN_GRID_LENGTH = 5
# In gray levels. OpenCV's default of 2 hides the faint grid lines of a calendar.
GRADIENT_ERROR = 0.8
# As a share of the longer side. Shorter segments are mostly character strokes.
MIN_SEGMENT_LENGTH = 0.04
# Each fitting round keeps the segments whose slope is within this distance of the previous fit.
SLOPE_TOLERANCES = (0.2, 0.08, 0.04, 0.02, 0.012)
# Convergence is fitted only to segments of this total length and positional spread.
MIN_TOTAL_LENGTH = 0.5
MIN_POSITION_SPREAD = 0.04
# A correction below this slope costs sharpness and gains nothing.
MIN_CORRECTION = 0.003
# The slope of text lines is uncertain by this much.
MIN_TEXT_CORRECTION = 0.025
MIN_ALIGNED_SHARE = 0.75


def estimate_homography(gray: Pixels) -> Matrix:
    """Return the transform that removes tilt and keystone, up to a multiple of 90 degrees."""
    rules = _detect_segments(gray, RULE_DETECTION_SIZE)
    rule_length = _measure_lengths(rules).sum()
    if rule_length >= MIN_TOTAL_LENGTH and _are_axis_aligned(rules):
        return np.eye(3)
    is_ruled = rule_length >= MIN_GRID_LENGTH
    segments = (
        rules if is_ruled else np.vstack((rules, _detect_segments(gray, TEXT_DETECTION_SIZE)))
    )
    if len(segments) == 0:
        return np.eye(3)
    rotation = _estimate_rotation(segments)
    segments = transform_points(segments.reshape(-1, 2), rotation).reshape(-1, 4)
    row_slope, row_convergence = _fit_slopes(segments) or (0.0, 0.0)
    column_slope, column_convergence = _fit_slopes(segments[:, [1, 0, 3, 2]]) or (-row_slope, 0.0)
    # The first two columns are the vanishing points of the sheet's rows and columns.
    projection = np.array(
        [[1, column_slope, 0], [row_slope, 1, 0], [-row_convergence, -column_convergence, 1]]
    )
    correction = np.linalg.inv(projection) @ rotation
    if np.abs(correction - np.eye(3)).max() < (MIN_CORRECTION if is_ruled else MIN_TEXT_CORRECTION):
        return np.eye(3)
    height, width = gray.shape
    size = max(height, width)
    to_pixels = np.array([[size, 0, width / 2], [0, size, height / 2], [0, 0, 1]])
    return np.asarray(to_pixels @ correction @ np.linalg.inv(to_pixels), np.float64)


def transform_points(points: Matrix, homography: Matrix) -> Matrix:
    return np.asarray(cv2.perspectiveTransform(points[np.newaxis], homography)[0], np.float64)


def warp_image(
    image: Pixels, homography: Matrix, *, scale: float, max_pixel_count: int
) -> tuple[Pixels, float]:
    """Return all of `image` under `homography`, and the scale that `max_pixel_count` allowed."""
    height, width = image.shape[:2]
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float64)
    corners = transform_points(corners, homography)
    (left, top), extent = corners.min(axis=0), np.ptp(corners, axis=0)
    scale = min(scale, float(np.sqrt(max_pixel_count / extent.prod())))
    if np.array_equal(homography, np.eye(3)):
        return scale_image(image, scale), scale
    # warpPerspective does not low-pass filter, so the image is scaled first.
    scaling = np.diag([scale, scale, 1])
    translation = np.array([[1, 0, -left], [0, 1, -top], [0, 0, 1]])
    warped = cv2.warpPerspective(
        scale_image(image, scale),
        scaling @ translation @ homography @ np.linalg.inv(scaling),
        np.ceil(extent * scale).astype(int).tolist(),
        flags=cv2.INTER_LINEAR,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return as_pixels(warped), scale


def _detect_segments(gray: Pixels, size: int) -> Matrix:
    """Return rows of x1, y1, x2, y2, relative to the centre and in units of the longer side."""
    reduced = scale_image(gray, size / max(gray.shape))
    detected = cv2.createLineSegmentDetector(cv2.LSD_REFINE_NONE, quant=GRADIENT_ERROR).detect(
        reduced
    )[0]
    if detected is None:
        return np.empty((0, 4))
    height, width = reduced.shape
    segments = (detected.reshape(-1, 4) - np.array([width, height, width, height]) / 2) / size
    return np.asarray(segments[_measure_lengths(segments) >= MIN_SEGMENT_LENGTH], np.float64)


def _measure_lengths(segments: Matrix) -> Matrix:
    return np.asarray(np.linalg.norm(segments[:, 2:] - segments[:, :2], axis=1), np.float64)


def _are_axis_aligned(segments: Matrix) -> bool:
    """Return whether most of `segments` are exactly parallel to an axis, as in a screenshot."""
    deltas = np.abs(segments[:, 2:] - segments[:, :2])
    lengths = _measure_lengths(segments)
    is_aligned = deltas.min(axis=1) < MIN_CORRECTION * lengths
    return bool(np.average(is_aligned, weights=lengths**2) >= MIN_ALIGNED_SHARE)


def _estimate_rotation(segments: Matrix) -> Matrix:
    x1, y1, x2, y2 = segments.T
    # Multiplying by four maps directions that are 90 degrees apart onto the same phase.
    phases = np.exp(4j * np.arctan2(y2 - y1, x2 - x1))
    angle = np.angle(np.sum(_measure_lengths(segments) * phases)) / 4
    cosine, sine = np.cos(angle), np.sin(angle)
    return np.array([[cosine, sine, 0], [-sine, cosine, 0], [0, 0, 1]])


def _fit_slopes(segments: Matrix) -> tuple[float, float] | None:
    """Fit `slope + convergence * intercept` to the slopes of the near-horizontal `segments`."""
    deltas = np.abs(segments[:, 2:] - segments[:, :2])
    segments = segments[deltas[:, 0] > deltas[:, 1]]
    x1, y1, x2, y2 = segments.T
    slopes = (y2 - y1) / (x2 - x1)
    intercepts = y1 - slopes * x1
    lengths = _measure_lengths(segments)
    slope = convergence = 0.0
    for tolerance in SLOPE_TOLERANCES:
        weights = lengths**2 * (np.abs(slopes - slope - convergence * intercepts) < tolerance)
        if not weights.any():
            return None
        covariance = np.cov(intercepts, slopes, aweights=weights, bias=True)
        is_determined = (
            lengths[weights > 0].sum() >= MIN_TOTAL_LENGTH
            and covariance[0, 0] >= MIN_POSITION_SPREAD**2
        )
        convergence = covariance[0, 1] / covariance[0, 0] if is_determined else 0.0
        slope = float(np.average(slopes - convergence * intercepts, weights=weights))
    return slope, convergence
